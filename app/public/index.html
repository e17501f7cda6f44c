<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content="#4f5fd0" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                background: #e5e7eb;
            }
            #root {
                display: flex;
            }
            #root:empty::before {
                content: 'Loading…';
                margin: auto;
                font-family: system-ui, sans-serif;
            }
        </style>
    </head>
    <body>
        <noscript>This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
