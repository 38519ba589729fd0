import type {ReactElement} from 'react';
import {readServices, readWebsite} from '../../diving';
import {communityLimits, shopSchema} from '../../models';
import {
  useSendFailure,
  useDescribeShopMutation,
  useEditShopMutation,
} from '../../store';
import {useFormat} from '../format';
import {
  FormField,
  FormScreen,
  useCodecs,
  useEditForm,
  useField,
  type Codec,
} from '../forms';
import type {ScreenProps} from '../navigation';
import {
  flattenPosition,
  positionCodec,
  PositionField,
} from '../places/PositionField';

const {shape} = shopSchema;

export const ShopEditor = ({
  navigation,
  route,
}: ScreenProps<'ShopEditor'>): ReactElement => {
  const {t} = useFormat();
  const {shop} = route.params;
  const services: Codec<string[]> = {
    show: list => list.join('\n'),
    read: text => {
      const value = readServices(text);
      return shape.services.safeParse(value).success
        ? {value}
        : {
            error: t('people.shop.servicesFault', {
              most: communityLimits.services,
              max: communityLimits.name,
            }),
          };
    },
  };
  const website: Codec<string | null> = {
    show: address => address ?? '',
    read: text => {
      const value = readWebsite(text);
      return shape.website.safeParse(value).success
        ? {value}
        : {error: t('people.shop.websiteFault')};
    },
    input: {keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false},
  };
  const form = useEditForm({
    fields: {
      name: useCodecs().text(shape.name),
      services,
      website,
      position: positionCodec(t),
    },
    initial: {
      name: shop?.name,
      services: shop?.services ?? [],
      website: shop?.website ?? null,
      position: shop ? {lat: shop.lat, lng: shop.lng} : undefined,
    },
  });
  const [describeShop, describing] = useDescribeShopMutation();
  const [editShop, editing] = useEditShopMutation();
  const {error} = shop ? editing : describing;

  return (
    <FormScreen
      form={form}
      failure={useSendFailure(error)}
      onSubmit={async ({values, changes}) => {
        const saved = await (shop
          ? editShop(flattenPosition(changes))
          : describeShop(flattenPosition(values)));
        if (!saved.error) {
          form.leave(navigation.goBack);
        }
      }}>
      <FormField form={form} name="name" label={t('people.shop.name')} />
      <FormField
        multiline
        form={form}
        name="services"
        label={t('people.shop.services')}
        hint={t('people.shop.servicesHint')}
      />
      <FormField form={form} name="website" label={t('people.shop.website')} />
      <PositionField field={useField(form, 'position')} />
    </FormScreen>
  );
};
