import { Header, LoadFailure, Screen, Skeleton } from '../components/common';
import { useLoaded } from '../hooks/useLoaded';

const NOT_FETCHED = { code: 'offline', message: 'Check your connection, then load the app again.' };

const loadForms = () => import('../screens/forms');

/** The forms bring the validation library with them, which someone answering an alert need not wait for. */
const onDemand = (name) =>
    function OnDemand(props) {
        const { value: forms, error } = useLoaded(loadForms);
        const Form = forms?.[name];
        if (Form) return <Form {...props} />;
        return (
            <Screen header={<Header title="One moment" onBack={props.navigation.goBack} />}>
                {error ? (
                    <LoadFailure what="this screen" error={NOT_FETCHED} onRetry={() => location.reload()} />
                ) : (
                    <Skeleton />
                )}
            </Screen>
        );
    };

export const CodeFormScreen = onDemand('CodeFormScreen');
export const OrderStickerScreen = onDemand('OrderStickerScreen');
