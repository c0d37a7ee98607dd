import {useCommonText} from '../../locales';
import {Button} from '../basics/Button';

/** Loads the next page of a list that is nested in another scroll view and cannot use `PagedList`. */
export function ShowMoreButton({onPress}: {onPress(): void}) {
  const t = useCommonText();
  return <Button variant="plain" label={t('showMore')} onPress={onPress} />;
}
