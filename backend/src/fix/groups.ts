import type { MsgView } from 'jspurefix';
import type { FieldReader } from './fields';

/** Returns the instances of the repeating group whose count field is `name`. */
export function readGroup(view: MsgView, name: string): FieldReader[] {
  const group = view.getView(name);
  return Array.from({ length: group?.groupCount() ?? 0 }).flatMap(
    (_, index) => group?.getGroupInstance(index) ?? [],
  );
}
