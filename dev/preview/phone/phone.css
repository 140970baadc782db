@font-face {
  font-family: Inter-Regular;
  src: url('../../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

* {
  scrollbar-width: none;
}
body {
  margin: 0;
  overflow: hidden;
}
main {
  display: flex;
  height: 100vh;
}
.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}
.camera {
  background: radial-gradient(#4a4f57, #15171a);
}
.picker {
  padding: 12px;
  font: 16px Inter-Regular;
}
