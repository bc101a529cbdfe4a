// The palette's name and tags.
import { memo } from 'react';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { nameProblem } from '../../../utils/records/names';
import { parseTags, tagsProblem } from '../../../utils/records/tags';

export const NameAndTags = memo(function NameAndTags({ name, tags, actions }) {
  const typing = (field) => ({
    onChangeText: (text) => actions.stroke(field, (draft) => ({ ...draft, [field]: text })),
    onBlur: () => actions.settle(field),
  });
  return (
    <Section title="Details">
      <Field label="Name" value={name} problem={nameProblem(name)} selectTextOnFocus {...typing('name')} />
      <Field
        label="Tags"
        value={tags}
        placeholder="brand, web, summer"
        autoCapitalize="none"
        problem={tagsProblem(parseTags(tags))}
        {...typing('tags')}
      />
    </Section>
  );
});
