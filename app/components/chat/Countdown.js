import { formatTimeLeft } from '@qr-messaging/core/chat/thread.js';
import { ROOM_LIFETIME_MS } from '@qr-messaging/core/limits.js';
import { View } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { colors } from '../../utils/theme';
import { Type } from '../common';

const RING_STEP_MS = 10_000;

/**
 * The time left in a chat. The ring's own animation stops while a phone sleeps and would then be wrong,
 * so it stands still and is keyed afresh from the server's clock.
 */
export const Countdown = ({ label, millisecondsLeft }) => (
    <View role="timer" aria-label={`${label} ${formatTimeLeft(millisecondsLeft)}`} accessible>
        <CountdownCircleTimer
            key={Math.floor(millisecondsLeft / RING_STEP_MS)}
            duration={ROOM_LIFETIME_MS / 1000}
            initialRemainingTime={Math.min(millisecondsLeft, ROOM_LIFETIME_MS) / 1000}
            size={54}
            strokeWidth={3}
            colors={colors.onBrand}
            trailColor={colors.onBrandDisc}
        >
            {() => (
                <Type
                    variant="tag"
                    tone="onBrand"
                    maxFontSizeMultiplier={1.15}
                    style={{ fontVariant: ['tabular-nums'] }}
                >
                    {formatTimeLeft(millisecondsLeft)}
                </Type>
            )}
        </CountdownCircleTimer>
    </View>
);
