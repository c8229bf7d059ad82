import type { Dependencies } from '../../types/dependencies';

export async function ingestStartRequests(_dependencies: Dependencies): Promise<void> {}
