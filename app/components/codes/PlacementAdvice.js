import { Card, DividedRows, Row } from '../cards';

const WINDSHIELD = {
    icon: 'car-outline',
    title: 'Put it low on the glass',
    caption: "Inside the windshield, clear of the wipers, the tint band and the driver's view.",
};

const ANYWHERE = {
    icon: 'eye-outline',
    title: 'Put it where a stranger looks first',
    caption: 'On a flat spot, out of the rain, with its white margin left on.',
};

export const PlacementAdvice = ({ purpose }) => (
    <Card title="Where to put it">
        <DividedRows>
            <Row {...(purpose === 'car' ? WINDSHIELD : ANYWHERE)} />
            <Row
                icon="scan-outline"
                title={purpose === 'car' ? 'Scan it once from outside' : 'Scan it once in place'}
                caption="Send yourself a note, and check that your phone rings."
            />
        </DividedRows>
    </Card>
);
