/* What appears once the script is live. It travels in the script. */
[hidden],
.compact .promise {
    display: none;
}

small {
    font-size: 0.75rem;
}

.compact {
    position: sticky;
    /* Pinned only on a screen with room to spare, like the footer. */
    top: min(0px, (100vh - 34rem) * 999);
    z-index: 1;
    padding: 12px 16px 14px;
    border-radius: 0 0 24px 24px;
}

.compact .disc {
    width: 44px;
    height: 44px;
    padding: 10px;
}

.compact h1 {
    margin: 0 8px 2px 0;
    font-size: 1rem;
}

.countdown {
    flex: auto;
    margin: 2px 0;
    padding: 4px 12px;
    border-radius: 12px;
    background: #0003;
    text-align: center;
}

.countdown b {
    display: block;
    font-size: 1.125rem;
    font-variant-numeric: tabular-nums;
    line-height: 1.1;
}

.message {
    display: flex;
    flex-direction: column;
    align-items: flex-start;
    margin: 14px 16px 0;
    color: var(--textMuted);
}

.message small {
    padding: 0 6px;
}

.bubble {
    max-width: 88%;
    margin: 3px 0;
    padding: 12px 16px;
    border: 1px solid var(--divider);
    border-radius: 20px 20px 20px 6px;
    background: var(--card);
    color: var(--text);
    font-size: 1.125rem;
    white-space: pre-line;
}

.owner .bubble {
    font-weight: 600;
}

.sender {
    align-items: flex-end;
}

.sender .bubble {
    border-color: transparent;
    border-radius: 20px 20px 6px;
    background: var(--brand);
    color: var(--card);
    font-size: 1rem;
}

/* Only a screen reader needs to be told whose the sender's own messages are. */
.sender .author {
    position: absolute;
    clip: rect(0 0 0 0);
}

.receipt {
    font-size: 0.875rem;
    font-weight: 600;
}

.receipt::after {
    content: '';
    display: inline-block;
    width: 0.35em;
    height: 0.75em;
    margin: 0 0.45em 0 0.6em;
    border: solid;
    border-width: 0 2px 2px 0;
    transform: translateY(-1px) rotate(40deg);
}

.delivered::after,
.read::after {
    /* The second tick. */
    filter: drop-shadow(0.33em -0.28em 0);
}

.read {
    color: var(--success);
}

.reminding,
.resuming {
    background: var(--tint);
    color: var(--brand);
}

.actions:not([hidden]) {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    margin: 12px 16px 0;
    padding: 0 0 12px 4px;
    border-bottom: 1px solid var(--divider);
    color: var(--textMuted);
    font-size: 0.875rem;
}

.actions p {
    margin: 6px 0;
}

.actions button {
    width: auto;
    min-height: 44px;
    padding: 6px 18px;
    border: 1px solid;
    border-radius: 22px;
    background: var(--card);
    color: var(--success);
    font-size: 1rem;
}

.card h2 {
    outline: 0;
}

.card p {
    margin-top: 10px;
    color: var(--textMuted);
}

.card button {
    margin-top: 20px;
}

/* A note and the words added to it. */
.bubble p + p {
    margin-top: 4px;
}

#counter {
    float: right;
}

#problem {
    color: var(--danger);
    font-weight: 600;
    white-space: pre-line;
}

#problem:not(:empty) {
    margin-bottom: 10px;
}

#text[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
    background: var(--dangerGround);
    box-shadow: none;
}

button.failed {
    background: var(--danger);
    font-size: 1rem;
}

button[aria-disabled='true'] {
    animation: busy 0.7s infinite alternate;
}

@keyframes busy {
    to {
        opacity: 0.75;
    }
}

@media (prefers-reduced-motion) {
    button[aria-disabled='true'] {
        animation: none;
    }
}
