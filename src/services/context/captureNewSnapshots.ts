import type { Dependencies } from '../../types/dependencies';

export async function captureNewSnapshots(_dependencies: Dependencies): Promise<void> {}
