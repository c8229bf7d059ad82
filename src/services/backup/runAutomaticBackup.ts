import type { Dependencies } from '../../types/dependencies';

export async function runAutomaticBackup(_dependencies: Dependencies): Promise<void> {}
