import type { ComponentType } from 'react';

import type { ScreenProps, StackRoutes } from '@/lib/routes';

export type ScreenList<Routes> = {
  [Name in keyof Routes & keyof StackRoutes]: {
    /** Called when the screen is first opened, so that launching does not run its code. */
    load: () => ComponentType<ScreenProps<Name>>;
    address?: string;
    isSheet?: true;
  };
};
