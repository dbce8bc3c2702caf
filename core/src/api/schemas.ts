import { z } from 'zod';

/** An id that the client generates. It has no "." or "_", which separate the parts of derived ids. */
export const clientIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,40}$/);

/** The id of an existing document. It cannot contain a path separator. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/);

export const symbolSchema = z.string().regex(/^[A-Z0-9]{2,20}$/);
