<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <title>App</title>
        <link rel="stylesheet" href="../fonts.css" />
        <style>
            * {
                scrollbar-width: none;
            }
            body {
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
                height: 100vh;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
