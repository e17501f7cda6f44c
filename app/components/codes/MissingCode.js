import { Header, Screen, Skeleton, StateCard } from '../common';

/** Stands in for a screen whose code has not loaded yet, or was deleted on another device. */
export const MissingCode = ({ loading, onBack }) => (
    <Screen header={<Header title="Code" onBack={onBack} />}>
        {loading ? (
            <Skeleton />
        ) : (
            <StateCard
                icon="help-outline"
                title="This code is not here"
                body="It may have been deleted."
                actionTitle="Back to My Codes"
                onAction={onBack}
            />
        )}
    </Screen>
);
