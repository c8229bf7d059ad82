import type { Dependencies } from '../../types/dependencies';

export async function refreshContext(_dependencies: Dependencies): Promise<void> {}
