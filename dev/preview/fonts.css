@font-face {
  font-family: CommitMono-Regular;
  src: url('../../assets/fonts/CommitMono-Regular.otf');
}

@font-face {
  font-family: CommitMono-SemiBold;
  src: url('../../assets/fonts/CommitMono-SemiBold.otf');
}

@font-face {
  font-family: DepartureMono-Regular;
  src: url('../../assets/fonts/DepartureMono-Regular.otf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
