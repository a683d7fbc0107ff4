import { useState } from 'react';
import { Sheet } from '../sheets/Sheet';
import { SheetActions } from '../sheets/SheetActions';
import { BumpFields } from './BumpFields';

export function BumpDetailsSheet({ title, initialDetails, onSave }) {
  const [details, setDetails] = useState(initialDetails);
  return (
    <Sheet
      title={title}
      isDismissible={details === initialDetails}
      footer={<SheetActions onConfirm={() => onSave(details)} />}
    >
      <BumpFields
        details={details}
        onChange={(changes) => setDetails({ ...details, ...changes })}
      />
    </Sheet>
  );
}
