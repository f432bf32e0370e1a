import {
  matchesSearch,
  type Niche,
  parseSkills,
  SKILL_SEPARATORS,
  skillKey,
  skillList,
  starterSkills,
} from '@textile/contract';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, Wrap } from '@/components/ui/Chip';
import { Field, type FormBinding } from '@/components/ui/Field';
import { RoundButton } from '@/components/ui/RoundButton';
import { t } from '@/i18n';

const MAX_COMPLETIONS = 15;

/** The niche's own terms, and once something is typed, those of every niche that hold it. */
function completionsFor(typed: string, niche: Niche | undefined, chosen: readonly string[]): string[] {
  const part = skillKey(typed);
  const terms = [...(niche ? starterSkills[niche] : []), ...(part ? Object.values(starterSkills).flat() : [])];
  const taken = new Set(chosen.map(skillKey));
  return parseSkills(terms)
    .filter((term) => !taken.has(skillKey(term)) && (skillKey(term).includes(part) || matchesSearch(term, typed)))
    .slice(0, MAX_COMPLETIONS);
}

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

  function add(text: string): void {
    const { data, error } = skillList(limit).safeParse([...tags, text]);
    if (data) update(data, '');
    else setRefusal(error.issues[0]?.message);
  }

  function type(text: string): void {
    update(tags, text);
    if (SKILL_SEPARATORS.test(text.slice(-1))) add(text);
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
        {completionsFor(typed, niche, tags).map((skill) => (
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
