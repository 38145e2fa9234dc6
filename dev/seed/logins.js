const CAR = { type: 'car', seats: 4 };
const BIKE = { type: 'bike', seats: 1 };

const PROFILES = {
  rider: { name: 'Lakshmi Reddy', gender: 'female', description: 'Verified rider' },
  maleRider: { name: 'K.V.S.N. Raju', gender: 'male', description: 'Verified rider' },
  unverifiedRider: {
    name: 'Sai Teja',
    gender: 'male',
    description: 'Unverified rider',
    verification: 'none',
  },
  femaleCarPilot: {
    name: 'Anitha Rao',
    gender: 'female',
    description: 'Car pilot',
    ratingAvg: 4.8,
    vehicle: { ...CAR, model: 'Maruti Swift', colour: 'White', plate: 'TS 09 EA 1234' },
  },
  maleCarPilot: {
    name: 'Ravi Kumar',
    gender: 'male',
    description: 'Car pilot',
    ratingAvg: 4.6,
    vehicle: { ...CAR, model: 'Tata Nexon', colour: 'Blue', plate: 'TG 07 B 4521' },
  },
  femaleBikePilot: {
    name: 'స్వాతి',
    gender: 'female',
    description: 'Bike pilot',
    vehicle: { ...BIKE, model: 'Honda Activa', colour: 'Grey', plate: 'TS 08 HK 7788' },
  },
  maleBikePilot: {
    name: 'Imran Shaik',
    gender: 'male',
    description: 'Bike pilot',
    ratingAvg: 4.9,
    vehicle: { ...BIKE, model: 'Bajaj Pulsar', colour: 'Black', plate: 'TS 13 EF 9012' },
  },
  vijayawadaPilot: {
    name: 'Padma Chowdary',
    gender: 'female',
    description: 'Car pilot, Vijayawada',
    ratingAvg: 4.7,
    vehicle: { ...CAR, model: 'Hyundai i20', colour: 'Red', plate: 'AP 16 CD 3456' },
  },
  vizagPilot: {
    name: 'Suresh Naidu',
    gender: 'male',
    description: 'Car pilot, Visakhapatnam',
    vehicle: { ...CAR, model: 'Kia Sonet', colour: 'Silver', plate: 'AP 39 GH 2468' },
  },
  verifier: {
    name: 'Meera Joseph',
    gender: 'female',
    description: 'Verifier',
    roles: ['rider', 'verifier'],
  },
};

const buildId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const LOGINS = Object.fromEntries(
  Object.entries(PROFILES).map(([key, profile], index) => [
    key,
    {
      ...profile,
      id: buildId(index + 1),
      vehicleId: buildId(index + 101),
      phone: `+91${9000000001 + index}`,
    },
  ]),
);
