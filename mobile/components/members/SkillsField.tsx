import { completeSkill, type Niche, parseSkills, SKILL_SEPARATORS, skillList } from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, Wrap } from '@/components/ui/Chip';
import { Field, type FormBinding } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { t } from '@/i18n';

interface SkillsFieldProps {
  limit: number;
  niche: Niche | undefined;
}

/** The form's value is the tags followed by whatever is still being typed, so that saving never drops it. */
export function SkillsField<Values extends FieldValues, Output>({
  control,
  name,
  limit,
  niche,
}: FormBinding<Values, Output> & SkillsFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const entries: string[] = field.value ?? [];
  const tags = typed ? entries.slice(0, -1) : entries;

  function update(nextTags: string[], nextTyped: string): void {
    setRefusal(undefined);
    setTyped(nextTyped);
    field.onChange(nextTyped ? [...nextTags, nextTyped] : nextTags);
  }

  /** Of too long a list, those that fit become tags and the rest stay in the field. */
  function add(text: string, stillTyped = ''): void {
    const all = parseSkills([...tags, text]);
    const fitting = skillList(limit).safeParse(all.slice(0, limit)).data;
    if (fitting) update(fitting, [...all.slice(limit), stillTyped].filter(Boolean).join(', '));
    setRefusal(skillList(limit).safeParse(all).error?.issues[0]?.message);
  }

  function type(text: string): void {
    update(tags, text);
    // Of a pasted list, all but the last part is finished.
    const parts = text.split(SKILL_SEPARATORS);
    if (parts.length > 1) add(parts.slice(0, -1).join(','), parts.at(-1)?.trimStart());
  }

  return (
    <View className="gap-2">
      <Field
        label={t('members.skills')}
        placeholder={t('members.skillExample')}
        hint={t('common.counter', { length: tags.length, limit })}
        error={refusal ?? fieldState.error?.message}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => add(typed)}
        submitBehavior="submit"
        blurOnSubmit={false}
        trailing={
          typed ? (
            <RoundButton kind="filled" icon="add" label={t('members.addSkill')} onPress={() => add(typed)} />
          ) : undefined
        }
      />
      <Wrap>
        {tags.map((skill) => (
          <Chip
            key={skill}
            selected
            label={skill}
            spokenLabel={t('members.removeSkill', { skill })}
            trailingIcon="close"
            onPress={() =>
              update(
                tags.filter((other) => other !== skill),
                typed,
              )
            }
          />
        ))}
      </Wrap>
      <Wrap>
        {completeSkill(typed, niche, tags).map((skill) => (
          <Chip
            key={skill}
            label={skill}
            spokenLabel={t('members.addNamedSkill', { skill })}
            icon="add"
            onPress={() => add(skill)}
          />
        ))}
      </Wrap>
    </View>
  );
}
