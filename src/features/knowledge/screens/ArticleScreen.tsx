import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {deleteArticle} from '@domain/knowledge/commands';
import {articleUrl} from '@domain/knowledge/knowledgeBase';
import {
  ActionMenu,
  Card,
  CopyRow,
  Group,
  IconButton,
  Inline,
  Screen,
  ScrollBody,
  Text,
  WithRecord,
} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {ArticleBadges} from '../components/ArticleBadges';
import {MarkdownView} from '../components/MarkdownView';
import {useKnowledgeBase} from '../hooks/useKnowledgeBase';
import {useKnowledgeText} from '../locales';

export function ArticleScreen({route, navigation}: ScreenProps<'Article'>) {
  const t = useKnowledgeText();
  const common = useCommonText();
  const format = useFormat();
  const {articleId} = route.params;
  const {centreUrl} = useKnowledgeBase();
  const live = useLiveRecord('articles', articleId);
  const remove = useCommandAction(deleteArticle, {
    confirm: {
      title: t('deleteQuestion'),
      message: t('deleteHint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    onDone: () => navigation.goBack(),
  });
  const actions = useMembership().can('knowledge.edit') && live.record && (
    <>
      <IconButton
        icon="edit-2"
        label={common('edit')}
        onPress={() => navigation.navigate('EditArticle', {articleId})}
      />
      <ActionMenu
        title={t('records.articles')}
        actions={[
          {
            icon: 'trash-2',
            label: common('delete'),
            isDestructive: true,
            onPress: () => remove.run({articleId}),
          },
        ]}
      />
    </>
  );
  return (
    <Screen title={t('records.articles')} actions={actions}>
      <WithRecord live={live}>
        {article => (
          <ScrollBody>
            <Text variant="greeting" selectable>
              {article.title}
            </Text>
            <Inline wrap>
              <ArticleBadges article={article} />
              <Text variant="meta" color="secondary">
                {t('updated', {date: format.date(article.updatedAt)})}
              </Text>
            </Inline>
            <Card>
              <MarkdownView body={article.body} />
            </Card>
            {article.visibility === 'public' && centreUrl !== null && (
              <Group>
                <CopyRow label={t('publicLink')} value={articleUrl(centreUrl, article)} />
              </Group>
            )}
          </ScrollBody>
        )}
      </WithRecord>
    </Screen>
  );
}
