import { z } from 'zod';

export const exportedFileSchema = z
  .object({ fileName: z.string(), mimeType: z.string(), base64: z.string() })
  .meta({ id: 'ExportedFile' });
