import { catchUp } from '../stores/sync';
import { useAction } from './useAction';

/** The props that let a list be pulled down to refresh. */
export const usePullToRefresh = () => {
    const [onRefresh, refreshing] = useAction(catchUp);
    return { onRefresh, refreshing };
};
