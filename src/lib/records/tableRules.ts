import type { z } from 'zod';

export type TableRules = {
  schema: z.ZodObject;
  /** Sets of fields that no two rows share. Rows with a null in a set are exempt. */
  unique: string[][];
  /** Field to the table whose id it holds. */
  references?: Record<string, string>;
  singleRow?: true;
};

export const byId = ['id'];
