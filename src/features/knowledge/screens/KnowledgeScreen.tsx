import {useCallback, useState} from 'react';
import {Linking} from 'react-native';
import type {ScreenProps} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {ArticleSummary} from '@domain/knowledge/commands';
import {
  Chip,
  ChipBar,
  FloatingButton,
  Group,
  GroupRow,
  Icon,
  noMatches,
  PagedList,
  RecordRow,
  Screen,
  SearchBar,
  Tile,
} from '@shared/components';
import {ArticleBadges} from '../components/ArticleBadges';
import {useArticles} from '../hooks/useArticles';
import {useKnowledgeBase} from '../hooks/useKnowledgeBase';
import {useKnowledgeText} from '../locales';

export function KnowledgeScreen({navigation}: ScreenProps<'Knowledge'>) {
  const t = useKnowledgeText();
  const {categories, centreUrl} = useKnowledgeBase();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<string>();
  const category = categories.find(name => name === chosen);
  const articles = useArticles(typed, {category});
  const add = useMembership().can('knowledge.edit') && {
    label: t('new'),
    onPress: () => navigation.navigate('NewArticle'),
  };
  const renderRow = useCallback(
    (article: ArticleSummary) => (
      <RecordRow
        leading={<Tile icon="file-text" />}
        title={article.title}
        subtitle={article.excerpt}
        badges={<ArticleBadges article={article} />}
        onPress={() => navigation.navigate('Article', {articleId: article.id})}
      />
    ),
    [navigation],
  );

  const helpCentre = centreUrl !== null && !typed && (
    <Group>
      <GroupRow
        icon="globe"
        label={t('helpCentre')}
        hint={centreUrl}
        trailing={<Icon name="external-link" size={18} />}
        onPress={() => Linking.openURL(centreUrl)}
      />
    </Group>
  );
  return (
    <Screen title={t('title')}>
      <SearchBar value={typed} onChangeText={setTyped} placeholder={t('ask')} />
      {categories.length > 0 && !typed && (
        <ChipBar>
          {categories.map(name => (
            <Chip
              key={name}
              kind="checkbox"
              label={name}
              isSelected={name === category}
              onPress={() => setChosen(name === category ? undefined : name)}
            />
          ))}
        </ChipBar>
      )}
      <PagedList
        list={articles}
        renderRow={renderRow}
        header={helpCentre}
        empty={
          typed
            ? noMatches()
            : {icon: 'book-open', title: t('empty.title'), hint: t('empty.hint'), action: add}
        }
      />
      {add && articles.rows.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
