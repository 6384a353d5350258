// Each category's marker, plain and then selected. Metro finds only images that are named in full.
export const PIN_IMAGES = {
  sports: [
    require('../../assets/pins/sports.png'),
    require('../../assets/pins/sports-selected.png'),
  ],
  music: [require('../../assets/pins/music.png'), require('../../assets/pins/music-selected.png')],
  travel: [
    require('../../assets/pins/travel.png'),
    require('../../assets/pins/travel-selected.png'),
  ],
  food: [require('../../assets/pins/food.png'), require('../../assets/pins/food-selected.png')],
  gaming: [
    require('../../assets/pins/gaming.png'),
    require('../../assets/pins/gaming-selected.png'),
  ],
  networking: [
    require('../../assets/pins/networking.png'),
    require('../../assets/pins/networking-selected.png'),
  ],
  other: [require('../../assets/pins/other.png'), require('../../assets/pins/other-selected.png')],
};
