import type { Division } from '@/domain/division';
import { NATIONWIDE } from '@/domain/regions';

import { createSignal } from './signal';

/** The team that is pinned and drives Home. Null, or a team since left, means the first joined. */
export const chosenTeamId = createSignal<string | null>(null);

/** The scope that Rankings shows. */
export const rankingScope = createSignal(NATIONWIDE);

export type DivisionChoice = Division | 'all';

/** The division that Rankings shows. Null until one is chosen, which means my team's. */
export const rankingDivision = createSignal<DivisionChoice | null>(null);
