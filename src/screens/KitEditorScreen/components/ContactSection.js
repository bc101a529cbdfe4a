// The kit's contact details.
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { CONTACT_LABELS } from '../../../constants/labels';
import { contactProblem } from '../../../utils/records/kit';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  company: { autoCapitalize: 'words' },
  website: { ...VERBATIM, inputMode: 'url' },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
};

export function ContactSection({ contact, onChange }) {
  return (
    <Section title="Contact">
      {Object.entries(CONTACT_LABELS).map(([field, label]) => (
        <Field
          key={field}
          label={label}
          value={contact[field]}
          problem={contactProblem(field, contact[field])}
          onChangeText={(text) => onChange({ ...contact, [field]: text })}
          {...KEYBOARDS[field]}
        />
      ))}
    </Section>
  );
}
