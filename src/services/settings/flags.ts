import { z } from 'zod';
import { THEME_PREFERENCES } from '../../constants/theme';
import type { Dependencies } from '../../types/dependencies';
import { applyTimeout } from '../timeout';

const FLAGS_KEY = 'flags';

/** The splash screen waits for the flags, and must not keep the user from logging an attack. */
const LOAD_TIMEOUT_MS = 1_500;

const flagsSchema = z.object({
  themePreference: z.enum(THEME_PREFERENCES).default('system'),
  /** True from the disclaimer's acceptance to the end of the permission steps. */
  isOnboardingInProgress: z.boolean().default(false),
});

export type Flags = z.infer<typeof flagsSchema>;

export const DEFAULT_FLAGS = flagsSchema.parse({});

export async function loadFlags({ flags }: Dependencies): Promise<Flags> {
  const json = await applyTimeout(flags.getFlag(FLAGS_KEY), 'flags.getFlag', LOAD_TIMEOUT_MS);
  return json ? flagsSchema.parse(JSON.parse(json)) : DEFAULT_FLAGS;
}

export function saveFlags({ flags }: Dependencies, values: Flags): Promise<void> {
  return applyTimeout(flags.setFlag(FLAGS_KEY, JSON.stringify(values)), 'flags.setFlag');
}
