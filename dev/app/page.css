@font-face {
  font-family: IBMPlexSans-Regular;
  src: url('../../mobile/src/assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSans-Medium;
  src: url('../../mobile/src/assets/fonts/IBMPlexSans-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSans-SemiBold;
  src: url('../../mobile/src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSans-Bold;
  src: url('../../mobile/src/assets/fonts/IBMPlexSans-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #050505;
  color-scheme: dark;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
