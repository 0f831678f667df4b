import {useState} from 'react';

/** Holds the values of a form. `updateValues` merges changes into them. */
export function useFormValues(defaultValues) {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(initialValues);
  return {
    values,
    updateValues: (changes) => setValues((previousValues) => ({...previousValues, ...changes})),
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
  };
}
