import { createNameSchema } from '@/domain/records/fields';
import { TextPrompt } from '@/ui';

const nameSchema = createNameSchema();

export interface NameRequest {
  title: string;
  placeholder?: string;
  initialValue?: string;
  onSave: (name: string) => Promise<unknown>;
}

/** Asks for the name of an environment or a group. It is open while mounted. */
export function NamePrompt(props: NameRequest & { onClose: () => void }) {
  return <TextPrompt {...props} label="Name" schema={nameSchema} />;
}
