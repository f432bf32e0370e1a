import { NEWS_LIMITS, newsContentSchema, type NewsItem, type Niche } from '@textile/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { nicheOptions } from '@/components/members/options';
import { Button } from '@/components/ui/Button';
import { Chip, Wrap } from '@/components/ui/Chip';
import { FieldFrame, FormField } from '@/components/ui/Field';
import { ScrollBody } from '@/components/ui/Screen';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useImageUpload } from '@/hooks/news/useImageUpload';
import { useSaveNews } from '@/hooks/news/useNewsDesk';
import { submitting, useAppForm } from '@/hooks/useAppForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { goBack } from '@/utils/navigation';
import { NewsImage } from './NewsCard';

const BLANK = {
  headline: '',
  summary: '',
  body: '',
  sourceName: '',
  sourceUrl: '',
  region: '',
  niches: [],
  imageUrl: null,
};

function NichesField({ value, onChange }: { value: Niche[]; onChange(value: Niche[]): void }): ReactNode {
  return (
    <FieldFrame label={t('news.fields.niches')} hint={t('news.nichesHelp')}>
      <Wrap>
        {nicheOptions.map(({ value: niche, label }) => (
          <Chip
            key={niche}
            role="checkbox"
            label={label}
            selected={value.includes(niche)}
            onPress={() => onChange(value.includes(niche) ? value.filter((one) => one !== niche) : [...value, niche])}
          />
        ))}
      </Wrap>
    </FieldFrame>
  );
}

/** Edits the item, or writes a new draft when there is none. */
export function NewsForm({ item }: { item?: NewsItem }): ReactNode {
  const form = useAppForm(newsContentSchema, item ?? BLANK);
  const { control } = form;
  useLeaveGuard(control);
  const niches = useController({ control, name: 'niches' }).field;
  const image = useController({ control, name: 'imageUrl' }).field;
  const upload = useImageUpload(image.onChange);
  const saveNews = useSaveNews(item?.id);

  const save = submitting(form, async (content) => {
    await saveNews(content);
    showToast(t(item ? 'news.saved' : 'news.draftSaved'));
    goBack();
  });
  const limited = (name: keyof typeof NEWS_LIMITS, multiline = false): ReactNode => (
    <FormField
      control={control}
      name={name}
      label={t(`news.fields.${name}`)}
      limit={NEWS_LIMITS[name]}
      multiline={multiline}
    />
  );

  return (
    <ScrollBody>
      {limited('headline')}
      {limited('summary', true)}
      {limited('body', true)}
      {limited('sourceName')}
      <FormField
        control={control}
        name="sourceUrl"
        label={t('news.fields.sourceUrl')}
        icon="link-outline"
        placeholder={t('news.sourceUrlExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {limited('region')}
      <NichesField value={niches.value} onChange={niches.onChange} />
      <FieldFrame label={t('news.fields.image')}>
        {image.value ? <NewsImage url={image.value} label={t('news.fields.image')} /> : null}
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            kind="outlined"
            icon="image-outline"
            label={t(image.value ? 'news.changeImage' : 'news.addImage')}
            busy={upload.isPending}
            onPress={upload.mutate}
          />
          {image.value ? (
            <Button small kind="quiet" label={t('news.removeImage')} onPress={() => image.onChange(null)} />
          ) : null}
        </View>
      </FieldFrame>
      <SubmitButton
        control={control}
        label={t(item ? 'common.save' : 'news.saveDraft')}
        disabled={upload.isPending}
        onPress={save}
      />
    </ScrollBody>
  );
}
