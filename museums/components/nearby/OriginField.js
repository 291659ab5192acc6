import { useState } from 'react';
import { PlacePicker } from '../../../map/components/PlacePicker.js';

/** The place field that sets where distances are measured from. */
export function OriginField(pickerProps) {
  const [text, setText] = useState('');
  return (
    <PlacePicker
      aria-label="Enter a place"
      offlineMessage="The Search tab still finds museums by name or town."
      value={text}
      onChangeText={setText}
      {...pickerProps}
    />
  );
}
