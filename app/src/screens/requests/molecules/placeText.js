export const placeText = ({ city, district }) => (district ? `${district}, ${city}` : city);
