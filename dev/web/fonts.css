/* A family's earlier face supplies the glyphs that Space Grotesk lacks, as a phone's system font does. */
@font-face {
  font-family: 'SpaceGrotesk-Regular';
  src: local('Helvetica Neue'), local('Arial'), local('Liberation Sans');
}

@font-face {
  font-family: 'SpaceGrotesk-Medium';
  src: local('Helvetica Neue'), local('Arial'), local('Liberation Sans');
}

@font-face {
  font-family: 'SpaceGrotesk-SemiBold';
  src:
    local('Helvetica Neue Bold'), local('Arial Bold'),
    local('Liberation Sans Bold');
}

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src:
    local('Helvetica Neue Bold'), local('Arial Bold'),
    local('Liberation Sans Bold');
}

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
