import { createTextSchema } from '@/lib/forms/text-rules';

export const messageTextSchema = createTextSchema({ max: 2000 });
