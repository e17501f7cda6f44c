import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useConfirmation } from '../../hooks/useConfirmation';
import { colors } from '../../utils/theme';
import { Button } from '../buttons';
import { Card } from '../cards';
import { Field } from '../inputs';
import { Dialog } from '../modals';

const CONFIRMATION = 'DELETE';

export const DeletionCard = ({ disabled, onDelete }) => {
    const [typed, setTyped] = useState('');
    const { ask, dialog } = useConfirmation(onDelete);
    return (
        <Card
            title="Your data"
            hint="Deleting stops your codes at once and removes your data within 30 days."
            style={styles.card}
        >
            <Button
                title="Delete my account and data"
                kind="danger"
                disabled={disabled}
                onPress={() => {
                    setTyped('');
                    ask();
                }}
            />
            <Dialog
                {...dialog}
                title="Delete your account?"
                body="Every code you printed stops working for good, and your chats are removed. This cannot be undone."
                confirmTitle="Delete for good"
                canConfirm={typed.trim() === CONFIRMATION}
            >
                <Field
                    label={`Type ${CONFIRMATION} to confirm`}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    value={typed}
                    onChangeText={setTyped}
                />
            </Dialog>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderColor: colors.dangerBorder, backgroundColor: colors.dangerGround },
});
