import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import type { MapHandle, MapMarker, MapViewProps } from '../../platform/map';
import type { NearbySeller } from '../../services/api/schema';
import { useIsShortScreen } from '../../theme/screenSize';
import { COVERED_EDGE_HEIGHT, getMapRegion } from './mapRegion';
import type { SellerSearch } from './useSellerSearch';

const VISIBLE_HEIGHTS = { short: 72, regular: 152 };

export interface SellerMapProps {
  MapView: ComponentType<MapViewProps>;
  search: SellerSearch;
  onSellerPress: (seller: NearbySeller) => void;
}

/** The map is locked, so that a drag on it scrolls the list. */
export function SellerMap({ MapView, search, onSellerPress }: SellerMapProps): ReactNode {
  const { t } = useTranslation();
  const { address, radiusKm, query, sellers } = search;
  const mapRef = useRef<MapHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [layout, setLayout] = useState({ width: useSafeAreaFrame().width, height: 0 });
  const collapsedHeight = VISIBLE_HEIGHTS[useIsShortScreen() ? 'short' : 'regular'];
  const frame = { width: layout.width, visibleHeight: isExpanded ? layout.width : collapsedHeight };
  const region = getMapRegion(address, radiusKm, query.data ?? [], frame);

  // A refresh that only moves pins leaves the camera where it is.
  const fitRegion = useEffectEvent(() => mapRef.current?.moveCamera(region));
  useEffect(() => fitRegion(), [address, radiusKm, layout, sellers.length]);

  const sellerMarkers = sellers.map((seller): MapMarker => ({
    id: seller.id,
    image: 'seller',
    position: seller,
    label: t('home.map.sellerPin', { name: seller.name }),
    onPress: () => onSellerPress(seller),
  }));
  const homeMarker: MapMarker = {
    id: 'home',
    image: 'home',
    position: address,
    label: address.label,
  };

  return (
    <View
      style={{
        height: frame.visibleHeight + 2 * COVERED_EDGE_HEIGHT,
        marginBottom: -COVERED_EDGE_HEIGHT,
      }}
      // A hidden screen can report an empty layout.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        isLocked
        coveredEdgeHeight={COVERED_EDGE_HEIGHT}
        label={t('home.map.label')}
        initialRegion={region}
        markers={[homeMarker, ...sellerMarkers]}
      />
      <View className="absolute right-4 top-10">
        <IconButton
          icon={isExpanded ? 'contract-outline' : 'expand-outline'}
          label={t(isExpanded ? 'home.map.collapse' : 'home.map.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </View>
  );
}
