import { CATEGORIES } from '../../constants/categories';
import { accents } from '../../theme';
import { PointsMap } from '../map/PointsMap';

/** Shows the known points of a trip, or else its operator. */
export function TripMap({ pickup, dropoff, operator, style }) {
  const tripPoints = [
    pickup && { ...pickup, icon: 'person', color: accents.teal },
    dropoff && { ...dropoff, icon: 'flag', color: accents.coral },
  ].filter(Boolean);
  const { icon, color } = CATEGORIES.taxi;
  const operatorPoint = { lat: operator.lat, lng: operator.lng, icon, color };
  return <PointsMap points={tripPoints.length > 0 ? tripPoints : [operatorPoint]} style={style} />;
}
