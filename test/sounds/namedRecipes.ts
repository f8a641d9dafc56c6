import { KIT_RECIPES } from '@/features/kits/builtInKits';
import { COUNT_IN } from '@/features/kits/sounds/electronicRecipes';
import { BUILT_IN_KIT_IDS, SOUND_ROLES } from '@/shared/music/kits';

/** Every sound that the app can play. */
export const NAMED_RECIPES = [
  ...BUILT_IN_KIT_IDS.flatMap((kitId) =>
    SOUND_ROLES.map((role) => ({ name: `${kitId} ${role}`, recipe: KIT_RECIPES[kitId][role] })),
  ),
  { name: 'count-in', recipe: COUNT_IN },
];
