import type { Dependencies } from '../../types/dependencies';

export async function publishSurfaceState(_dependencies: Dependencies): Promise<void> {}
