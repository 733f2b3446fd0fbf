@font-face {
  font-family: 'SpaceGrotesk-Regular';
  src: url('../../src/assets/fonts/SpaceGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-Medium';
  src: url('../../src/assets/fonts/SpaceGrotesk-Medium.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src: url('../../src/assets/fonts/SpaceGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../../src/assets/fonts/SpaceGrotesk-Bold.ttf');
}
