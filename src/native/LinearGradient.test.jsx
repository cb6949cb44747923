import { render, screen } from '@testing-library/react-native';
import { Text, processColor } from 'react-native';
import LinearGradient from './LinearGradient';

const GRADIENT_PROPS = {
  colors: ['#0A3D62', '#0F7C8B'],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0.5 },
};

describe('LinearGradient', () => {
  it('passes the colors and direction to the native view', () => {
    render(<LinearGradient {...GRADIENT_PROPS} />);

    expect(screen.root.props).toMatchObject({
      colors: GRADIENT_PROPS.colors.map(processColor),
      startPoint: GRADIENT_PROPS.start,
      endPoint: GRADIENT_PROPS.end,
    });
  });

  it('passes no children to the native view', () => {
    render(
      <LinearGradient {...GRADIENT_PROPS}>
        <Text>Saldo</Text>
      </LinearGradient>,
    );

    expect(screen.queryByText('Saldo')).toBeNull();
  });
});
