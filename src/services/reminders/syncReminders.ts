import type { Dependencies } from '../../types/dependencies';

export async function syncReminders(_dependencies: Dependencies): Promise<void> {}
