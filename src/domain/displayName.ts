import * as z from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);
