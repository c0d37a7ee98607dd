import type {Article} from '@domain/knowledge/records';
import {Badge} from '@shared/components';
import {useKnowledgeText} from '../locales';

export function ArticleBadges({
  article: {visibility, category},
}: {
  article: Pick<Article, 'visibility' | 'category'>;
}) {
  const t = useKnowledgeText();
  const isPublic = visibility === 'public';
  return (
    <>
      <Badge
        icon={isPublic ? 'globe' : 'lock'}
        tone={isPublic ? 'success' : 'secondary'}
        label={t(`values.articles.${visibility}`)}
      />
      {category ? <Badge icon="folder" label={category} /> : null}
    </>
  );
}
