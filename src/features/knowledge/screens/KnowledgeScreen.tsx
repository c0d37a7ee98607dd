import {useCallback, useState} from 'react';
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
import {useOpenLink} from '@shared/hooks';
import {ArticleBadges} from '../components/ArticleBadges';
import {useArticles} from '../hooks/useArticles';
import {useKnowledgeBase} from '../hooks/useKnowledgeBase';
import {useKnowledgeText} from '../locales';

export function KnowledgeScreen({navigation}: ScreenProps<'Knowledge'>) {
  const t = useKnowledgeText();
  const openLink = useOpenLink();
  const {categories, centreUrl} = useKnowledgeBase();
  const [searchText, setSearchText] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<string>();
  const category = categories.find(name => name === selectedCategory);
  const articles = useArticles(searchText, {category});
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

  const helpCentre = centreUrl !== null && !searchText && (
    <Group>
      <GroupRow
        icon="globe"
        label={t('helpCentre')}
        hint={centreUrl}
        trailing={<Icon name="external-link" size={18} />}
        onPress={() => openLink(centreUrl)}
      />
    </Group>
  );
  return (
    <Screen title={t('title')}>
      <SearchBar value={searchText} onChangeText={setSearchText} placeholder={t('ask')} />
      {categories.length > 0 && !searchText && (
        <ChipBar>
          {categories.map(name => (
            <Chip
              key={name}
              kind="checkbox"
              label={name}
              isSelected={name === category}
              onPress={() => setSelectedCategory(name === category ? undefined : name)}
            />
          ))}
        </ChipBar>
      )}
      <PagedList
        list={articles}
        renderRow={renderRow}
        header={helpCentre}
        empty={
          searchText
            ? noMatches()
            : {icon: 'book-open', title: t('empty.title'), hint: t('empty.hint'), action: add}
        }
      />
      {add && articles.rows.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
