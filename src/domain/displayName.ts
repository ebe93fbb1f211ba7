import * as z from 'zod';

import { collapseWhitespace } from './text';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const displayNameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1)
  .max(MAX_DISPLAY_NAME_LENGTH);
