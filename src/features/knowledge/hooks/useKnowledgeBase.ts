import {useLiveRecord} from '@core/live/useLiveRecord';
import {useRuntime} from '@core/runtime/Runtime';
import {helpCentreUrl} from '@domain/knowledge/knowledgeBase';
import {knowledgeBaseId} from '@domain/knowledge/records';

export function useKnowledgeBase() {
  const {publicUrl} = useRuntime();
  const base = useLiveRecord('knowledgeBases', knowledgeBaseId).record;
  return {
    categories: base?.categories.map(({name}) => name).filter(Boolean) ?? [],
    /** Null until there is an article. */
    centreUrl: base && helpCentreUrl(publicUrl, base),
  };
}
