<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Phusa back office</title>
  </head>
  <body></body>
</html>
