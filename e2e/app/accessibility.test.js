import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { useRig } from '../support/appRig.js';
import { tourApp } from '../support/appTour.js';

const rigFor = useRig();

/** Runs in the page: text that spills sideways, and controls smaller than a thumb. */
const findLayoutFaults = () => {
    const shown = (selector) =>
        [...document.querySelectorAll(selector)].filter(
            (node) => node.offsetHeight && !node.closest('[aria-hidden=true]'),
        );
    const spills = (node) => node.getBoundingClientRect().right > innerWidth + 1;
    const small = (node) => node.offsetWidth < 44 || node.offsetHeight < 44;
    return [
        ...shown('[dir=auto], h1, h2, button, input').filter(spills),
        ...shown('button, input, textarea, [role=radio], [role=switch], [role=tab]').filter(small),
    ].map((node) => node.getAttribute('aria-label') ?? node.textContent);
};

test('every screen passes axe, fits 320 px and has 44-point targets', async (t) => {
    const { newApp, server } = await rigFor(t);
    const app = await newApp({ viewport: { width: 320, height: 568 }, notifications: 'denied' });
    const faults = [];
    await tourApp(app, server, async (screen) => {
        await app.page.evaluate(axe.source);
        const { violations } = await app.page.evaluate(() => window.axe.run());
        faults.push(
            ...violations.map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html.slice(0, 160)}`),
            ...(await app.page.evaluate(findLayoutFaults)).map((name) => `${screen}: layout of ${name}`),
        );
    });
    assert.deepEqual(faults, []);
});
