import {useState} from 'react';
import {View} from 'react-native';
import {articleUrl} from '@domain/knowledge/knowledgeBase';
import type {ComposerToolProps} from '@features/inbox/slots';
import {Blank, noMatches, NotReady, OptionRow, SearchInput, Sheet} from '@shared/components';
import {useArticles} from '../hooks/useArticles';
import {useKnowledgeBase} from '../hooks/useKnowledgeBase';
import {useKnowledgeText} from '../locales';

/** Adds a public article's link to the reply. */
export function ArticlePicker({insertText, onClose}: ComposerToolProps) {
  const t = useKnowledgeText();
  const [typed, setTyped] = useState('');
  const {centreUrl} = useKnowledgeBase();
  const {rows, status, retry} = useArticles(typed, {visibility: 'public'});

  function insert(text: string) {
    insertText(text);
    onClose();
  }

  return (
    <Sheet title={t('helpArticle')} onClose={onClose} isTall>
      <SearchInput value={typed} onChangeText={setTyped} placeholder={t('ask')} />
      {status !== 'ready' && <NotReady status={status} retry={retry} />}
      {status === 'ready' &&
        rows.length === 0 &&
        (typed ? (
          <Blank {...noMatches()} />
        ) : (
          <Blank icon="book-open" title={t('nonePublic')} hint={t('nonePublicHint')} />
        ))}
      <View role="radiogroup" aria-label={t('helpArticle')}>
        {centreUrl !== null &&
          rows.map(article => (
            <OptionRow
              key={article.id}
              label={article.title}
              hint={article.excerpt}
              onPress={() => insert(`${article.title}\n${articleUrl(centreUrl, article)}`)}
            />
          ))}
      </View>
    </Sheet>
  );
}
