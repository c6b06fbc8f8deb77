/** Positions on and around the sample campus. */
export const SAMPLE_POSITIONS = {
  nearUnityHall: { lat: 7.41435, lng: -0.36582 },
  nearGreatHall: { lat: 7.4184, lng: -0.3618 },
  farFromRoads: { lat: 7.433605, lng: -0.345999 },
  outsideMainGate: { lat: 7.4073, lng: -0.356299 },
  accra: { lat: 5.56, lng: -0.2 },
};
