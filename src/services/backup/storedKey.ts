import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { z } from 'zod';
import type { BackupKey } from '../../types/backup';
import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

const hexBytesSchema = z.hex().transform((hex) => hexToBytes(hex));

const storedKeySchema = z.object({
  iterationCount: z.int(),
  salt: hexBytesSchema,
  keyBytes: hexBytesSchema,
});

function readSerializedKey({ keyStore }: Dependencies): Promise<string | null> {
  return applyTimeout(keyStore.getKey(), 'keyStore.getKey');
}

export async function loadBackupKey(dependencies: Dependencies): Promise<BackupKey | null> {
  const serializedKey = await readSerializedKey(dependencies);
  return serializedKey === null ? null : storedKeySchema.parse(JSON.parse(serializedKey));
}

export async function saveBackupKey(dependencies: Dependencies, key: BackupKey): Promise<void> {
  const serializedKey = JSON.stringify({
    iterationCount: key.iterationCount,
    salt: bytesToHex(key.salt),
    keyBytes: bytesToHex(key.keyBytes),
  });
  await applyTimeout(dependencies.keyStore.setKey(serializedKey), 'keyStore.setKey');
  if ((await readSerializedKey(dependencies)) !== serializedKey) {
    throw new Error('keyStore.getKey must return the key that was just stored');
  }
}
