import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {saveArticle} from '@domain/knowledge/commands';
import {visibilities, type Article} from '@domain/knowledge/records';
import {
  Card,
  Chip,
  ChipGroup,
  ChoiceField,
  FormScreen,
  ScreenOfRecord,
  Text,
  TextField,
} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {MarkdownView} from '../components/MarkdownView';
import {useKnowledgeBase} from '../hooks/useKnowledgeBase';
import {useKnowledgeText} from '../locales';

export function NewArticleScreen({navigation}: ScreenProps<'NewArticle'>) {
  return <ArticleEditor article={{}} onDone={saved => navigation.replace('Article', saved)} />;
}

export function EditArticleScreen({route, navigation}: ScreenProps<'EditArticle'>) {
  const t = useKnowledgeText();
  const live = useLiveRecord('articles', route.params.articleId);
  return (
    <ScreenOfRecord forEditing title={t('edit')} live={live}>
      {article => <ArticleEditor article={article} onDone={() => navigation.goBack()} />}
    </ScreenOfRecord>
  );
}

interface Props {
  article: Partial<Article>;
  onDone(saved: {articleId: string}): void;
}

function ArticleEditor({
  article: {id, title = '', body = '', category = '', visibility = 'internal'},
  onDone,
}: Props) {
  const t = useKnowledgeText();
  const {categories} = useKnowledgeBase();
  const form = useCommandForm(saveArticle, {
    defaults: {articleId: id ?? null, title, body, category, visibility},
    onDone,
  });
  const [wantsPreview, setWantsPreview] = useState(false);
  const isPreview = wantsPreview && !form.formState.errors.body;
  const written = form.getValues('body');
  const preview = written.trim() ? (
    <MarkdownView body={written} />
  ) : (
    <Text color="secondary">{t('nothingToPreview')}</Text>
  );
  return (
    <FormScreen title={t(id ? 'edit' : 'new')} form={form}>
      <Card>
        <TextField form={form} name="title" label={t('fields.title')} />
        <ChipGroup label={t('view')}>
          <Chip
            icon="edit-3"
            label={t('write')}
            isSelected={!isPreview}
            onPress={() => setWantsPreview(false)}
          />
          <Chip
            icon="eye"
            label={t('preview')}
            isSelected={isPreview}
            onPress={() => setWantsPreview(true)}
          />
        </ChipGroup>
        {isPreview ? (
          preview
        ) : (
          <TextField
            form={form}
            name="body"
            label={t('fields.body')}
            hint={t('markdownHint')}
            lines={10}
          />
        )}
      </Card>
      <Card>
        <ChoiceField
          form={form}
          name="visibility"
          label={t('fields.visibility')}
          hint={t(`audience.${form.watch('visibility') ?? visibility}`)}
          options={visibilities.map(value => ({value, label: t(`values.articles.${value}`)}))}
        />
        <TextField form={form} name="category" label={t('category')} />
        {categories.length > 0 && (
          <ChipGroup label={t('categories')}>
            {categories.map(name => (
              <Chip
                key={name}
                label={name}
                isSelected={name === form.watch('category')}
                onPress={() => form.setValue('category', name, {shouldDirty: true})}
              />
            ))}
          </ChipGroup>
        )}
      </Card>
    </FormScreen>
  );
}
